html { scroll-padding: 16px 0 96px; }
body { max-width: 32rem; margin: auto; padding: 0 16px 32px; }
header { display: flex; align-items: center; gap: 12px; padding: 20px 0 16px; }
header strong { display: block; font-size: 1.125rem; line-height: 1.3; letter-spacing: -.01em; }
.logo { flex: none; height: 52px; max-width: 120px; padding: 4px; border-radius: 14px; background: #fff; object-fit: contain; }
.monogram { flex: none; display: grid; place-items: center; width: 52px; height: 52px; border-radius: 14px; background: var(--inverse); color: var(--on-inverse); font-size: 19px; font-weight: 700; }
main, .stack { display: flex; flex-direction: column; gap: 12px; }
h2, legend { font-size: 1.125rem; font-weight: 600; }
h2.label { margin: 8px 4px; }
.summary { gap: 18px; padding-top: 20px; }
.summary h1 { margin-bottom: 4px; }
.amount { font-size: 2rem; font-weight: 700; line-height: 1.25; letter-spacing: -.025em; }
.symbol { display: block; width: 48px; height: 48px; margin-bottom: 12px; padding: 11px; border-radius: 50%; fill: none; stroke: currentColor; stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.steps { display: flex; gap: 4px; font-size: min(.75rem, 3.3vw); color: var(--text-muted); }
.steps li { flex: 1; }
.steps li::before { content: ""; display: block; height: 6px; margin-bottom: 6px; border-radius: 3px; background: var(--neutral-fill); }
.steps .reached::before { background: var(--primary); }
.steps.completed li::before { background: var(--success); }
.steps [aria-current] { color: var(--text); font-weight: 600; }
.steps small { font-size: inherit; }
.parties { display: grid; gap: 8px; padding-top: 16px; border-top: 1px solid var(--border); }
.parties div, .totals div, .rows li { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; }
.parties dt { flex: none; color: var(--text-muted); }
.parties dd { font-weight: 500; text-align: right; }
.rows { padding: 0; }
.rows li { padding: 12px 16px; font-weight: 500; }
.rows li + li { border-top: 1px solid var(--border); }
.rows b, .totals dd { flex: none; font-weight: 600; font-variant-numeric: tabular-nums; }
.rows a { flex: 1; margin: -12px 0; padding: 12px 0; color: var(--primary-text); }
.totals { display: grid; gap: 4px; }
.totals div:last-child * { font-size: 1.25rem; font-weight: 700; }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; }
.photos img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; border-radius: 12px; background: var(--neutral-fill); }
.notice { padding: 14px 16px; border-radius: 16px; font-weight: 500; background: var(--warning-fill); color: var(--warning); }
.ok { background: var(--success-fill); color: var(--success); }
.fail { background: var(--danger-fill); color: var(--danger); }
blockquote { padding: 10px 14px; border-radius: 12px; background: var(--background); }
label { font-size: .875rem; font-weight: 500; }
textarea { display: block; width: 100%; margin-top: 6px; padding: 12px; border: 1px solid var(--border-strong); border-radius: 12px; background: none; color: inherit; font: inherit; font-size: 1rem; resize: vertical; }
.button {
  display: grid; place-items: center; width: 100%; min-height: 48px; padding: 8px 16px; border: 1px solid var(--border); border-radius: 12px;
  background: var(--surface); color: inherit; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
.button:active { opacity: .75; }
.primary { min-height: 56px; border: 0; border-radius: 16px; background: var(--primary); color: var(--on-primary); }
.pinned { position: sticky; bottom: 0; margin: -12px -16px; padding: 12px 16px; background: linear-gradient(transparent, var(--background) 12px); }
.pinned + .button { position: relative; }
.centered { text-align: center; }
fieldset { border: 0; }
legend { width: 100%; }
.stars { display: flex; justify-content: center; }
.stars > * { -webkit-appearance: none; appearance: none; width: 50px; height: 50px; padding: 5px; border: 0; border-radius: 12px; background: none; }
.stars > ::before {
  content: ""; display: block; height: 40px; background: var(--primary);
  clip-path: polygon(50% 2%, 65% 34%, 100% 38%, 74% 62%, 81% 97%, 50% 80%, 19% 97%, 26% 62%, 0 38%, 35% 34%);
}
.stars :invalid::before, .stars :checked ~ ::before, .stars .empty::before { background: var(--border-strong); opacity: .5; }
.qr-code { width: 216px; margin: auto; border: 1px solid var(--border); border-radius: 12px; }
code { padding: 10px 12px; border-radius: 12px; background: var(--background); color: var(--text-muted); font-size: .75rem; word-break: break-all; -webkit-user-select: all; user-select: all; }
summary { padding: 12px; color: var(--primary-text); font-weight: 600; cursor: pointer; }
footer { margin-top: 32px; text-align: center; }
.contact { display: flex; gap: 8px; margin: 16px 0; }
.unavailable { align-items: center; padding: 40px 20px; }
.unavailable:first-child { margin-top: 20vh; }
.unavailable .symbol { margin: 0; background: var(--neutral-fill); color: var(--neutral); }
