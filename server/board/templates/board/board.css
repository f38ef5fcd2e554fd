{# TV browsers are years old: no grid, flex gap or clamp(). One rem is 24 px at 1080p. #}
{# A TV reports no colour preference, so the board always has the app's dark colours. #}
html:root {
  color-scheme: dark; font-size: 2.2222vmin;
  --background: #121826; --surface: #191f2e; --surface-raised: #262e3b; --border: #36404e;
  --text: #eff2f5; --text-muted: #acb6c3; --primary: #f0a050;
  --tone: #e2e8f0; --tone-fill: #334155; --stripe: #7c8aa0;
}
.approved { --tone: #7dd3fc; --tone-fill: #0f3247; --stripe: #7dd3fc; }
.in_progress { --tone: #fbd0a1; --tone-fill: #4d2c0e; --stripe: #f0a050; }
.completed { --tone: #86efac; --tone-fill: #123524; --stripe: #86efac; }
body, #board { display: flex; flex-direction: column; height: 100vh; overflow: hidden; line-height: 1.3; }
{# The padding keeps content inside the area that a TV's overscan leaves visible. #}
#board { padding: 1.4rem 2rem 0; }
.line { display: flex; align-items: center; justify-content: space-between; }
.grow { flex: 1; }
.wrapping { flex-wrap: wrap; }
.two-lines { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }
.clipped { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }

.masthead { display: flex; flex: none; align-items: center; margin-bottom: 1.1rem; }
.masthead h1 { font-size: 1.75rem; }
.logo {
  flex: none; width: 3.4rem; height: 3.4rem; margin-right: .9rem; border-radius: .9rem; object-fit: contain;
  background: var(--primary); color: #0f172a; font-size: 1.35rem; font-weight: 700; line-height: 3.4rem; text-align: center;
}
img.logo { background: #fff; }
.freshness { display: flex; align-items: center; white-space: nowrap; }
.freshness::before { content: ""; width: .6rem; height: .6rem; margin-right: .5rem; border-radius: 50%; background: #86efac; }
.freshness strong { margin-left: .6rem; font-size: 2.25rem; letter-spacing: -.02em; }
.stale-notice { display: none; padding: .7rem 1.3rem; border-radius: .9rem; background: #fcd34d; color: #0f172a; font-size: 1.5rem; font-weight: 700; }
.stale .stale-notice { display: block; }
.stale .freshness { display: none; }
.stale .columns { opacity: .7; }

.columns { display: flex; flex: 1; min-height: 0; margin: 0 -.35rem; }
.column { display: flex; flex: 1; flex-direction: column; margin: 0 .35rem; padding: 0 .5rem; border-radius: 1rem; background: var(--surface); }
.column > header { flex: none; height: 3.9rem; padding: 0 .3rem 0 .4rem; }
.column h2 { font-size: 1.25em; line-height: 1.2; letter-spacing: -.01em; }
.column > footer { flex: none; height: 1.4rem; padding: 0 .4rem .4rem; font-size: .85rem; }
.column.empty { flex: .55; color: var(--text-muted); }
.empty .count { display: none; }
.count { flex: none; min-width: 2rem; margin-left: .4rem; padding: 0 .5rem; border-radius: 1rem; background: var(--tone-fill); font-size: 1.2rem; font-weight: 700; line-height: 2rem; text-align: center; }
.orders { flex: 1; min-height: 0; overflow: hidden; }
.order { margin-bottom: .5em; padding: .6em .65em .65em; border-left: .3em solid var(--stripe); border-radius: .65em; background: var(--surface-raised); }
.order > * + * { margin-top: .35em; }
.order h3 { font-size: 1.25em; letter-spacing: -.02em; }
.number { flex: none; margin-left: .4em; color: var(--tone); font-size: 1.1em; font-weight: 700; }
.age { flex: none; font-size: .9em; line-height: 1.8; }
.plate { flex: none; margin-right: .45em; padding: 0 .3em; border: 0; border-top: .22em solid #1d4ed8; border-radius: .2em; font-size: 1em; letter-spacing: .02em; }
.badge { margin-right: .5em; padding: .12em .6em; background: var(--tone-fill); color: var(--tone); font-size: .9em; }
.assignee { font-weight: 600; }
.assignee svg { width: .8em; height: .8em; margin-right: .3em; fill: var(--text-muted); }
.vacant { padding: 1.6rem 0; border: .1rem dashed var(--border); border-radius: .65rem; color: var(--text-muted); text-align: center; }
.status { display: none; flex: none; margin-left: .3em; color: var(--tone); font-size: .85em; }
.compact .status { display: block; }
.compact .detail, .compact .plate + .customer:not(:last-child) { display: none; }
.compact h3 { -webkit-line-clamp: 1; }
.compact .order { margin-bottom: .4em; padding-top: .3em; padding-bottom: .4em; }
.compact .order > * + * { margin-top: .1em; }
.pager i { display: inline-block; width: .5rem; height: .5rem; margin-right: .3rem; border-radius: .25rem; background: #7c8aa0; }
.pager .current { width: 1.4rem; background: var(--primary); }
#column-pager { flex: none; height: 1.5rem; text-align: center; }

.message { width: 38rem; max-width: 92%; margin: auto; font-size: 1.35rem; text-align: center; }
.message h1, .message h2 { margin: 1rem 0 .5rem; font-size: 2.5rem; }
.emblem { width: 7rem; height: 7rem; border-radius: 50%; background: var(--tone-fill); fill: none; stroke: var(--tone); stroke-width: 1.2; stroke-linecap: round; stroke-linejoin: round; }
input, button { display: block; width: 30rem; max-width: 100%; margin: 1.2rem auto 0; border-radius: 1rem; font: inherit; font-weight: 700; text-align: center; }
input { margin-top: 2rem; padding: .8rem; border: .15rem solid #7c8aa0; background: var(--surface); color: var(--text); font-size: 2.75rem; letter-spacing: .06em; }
input::placeholder { color: #7c8aa0; font-weight: 400; }
input:focus { border-color: var(--primary); outline: none; }
button { padding: 1rem; border: 0; background: var(--primary); color: #0f172a; font-size: 1.5rem; }
button:focus { outline: .2rem solid var(--text); outline-offset: .2rem; }
.error { margin-top: 1rem; color: #fca5a5; font-size: 1.15rem; }
