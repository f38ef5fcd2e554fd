{# The colours are those of src/theme/tokens.ts. #}
:root {
  color-scheme: light dark;
  --background: #f1f3f6; --surface: #ffffff; --border: #e2e8f0; --border-strong: #64748b;
  --text: #0f172a; --text-muted: #475569; --inverse: #0f172a; --on-inverse: #ffffff;
  --primary: #e67e22; --on-primary: #0f172a; --primary-text: #a04d0a; --primary-fill: #fef3e8;
  --neutral: #334155; --neutral-fill: #e2e8f0; --success: #166534; --success-fill: #dcfce7;
  --warning: #854d0e; --warning-fill: #fef3c7; --danger: #b91c1c; --danger-fill: #fee2e2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #121826; --surface: #191f2e; --border: #36404e; --border-strong: #7c8aa0;
    --text: #eff2f5; --text-muted: #acb6c3; --inverse: #eff2f5; --on-inverse: #0f172a;
    --primary: #f0a050; --primary-text: #f0a050; --primary-fill: #3d2610;
    --neutral: #e2e8f0; --neutral-fill: #334155; --success: #86efac; --success-fill: #123524;
    --warning: #fcd34d; --warning-fill: #3a2e0b; --danger: #fca5a5; --danger-fill: #451a1d;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid var(--primary-text); outline-offset: 2px; }
body {
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.5 Inter, -apple-system, Roboto, "Segoe UI", Arial, sans-serif;
}
h1 { font-size: 1.5rem; line-height: 1.25; letter-spacing: -.02em; }
ul, ol { list-style: none; }
small { display: block; font-size: .875rem; font-weight: 400; color: var(--text-muted); }
.muted { color: var(--text-muted); }
.label { font-size: .75rem; font-weight: 600; letter-spacing: .05em; text-transform: uppercase; color: var(--text-muted); }
.card { background: var(--surface); border: 1px solid var(--border); border-radius: 16px; padding: 16px; box-shadow: 0 2px 8px #0f172a0d; }
.badge { flex: none; padding: 2px 10px; border-radius: 99px; font-size: .75rem; font-weight: 600; background: var(--neutral-fill); color: var(--neutral); }
.plate {
  display: inline-block; padding: 0 6px; border: 1px solid #334155; border-top: 4px solid #1d4ed8; border-radius: 4px;
  background: #fff; color: #0f172a; font-size: .75rem; font-weight: 700; letter-spacing: .05em; white-space: nowrap;
}
