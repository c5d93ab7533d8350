/** The colours and sizes are those of the app's tokens. */
export const STYLES = `
:root { color-scheme: light dark; --background: #F4F5F7; --surface: #FFFFFF; --muted: #EDEFF3; --text: #0D1321;
  --secondary: #566074; --divider: #E3E6EC; --outline: #8A93A3; --accent: #1F5AF0; --accent-tint: #E8EFFF;
  --success: #0B7445; --success-tint: #E2F5EA; --warning: #8F5400; --warning-tint: #FFF1D6; }
@media (prefers-color-scheme: dark) {
  :root { --background: #0B0F17; --surface: #161C28; --muted: #232B3B; --text: #F3F5F9;
    --secondary: #A3ADBF; --divider: #2A3345; --outline: #6B768A; --accent: #7EA6FF; --accent-tint: #1B2A4D;
    --success: #55D296; --success-tint: #12301F; --warning: #F4BD5E; --warning-tint: #382A0E; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body { max-width: 920px; margin: auto; padding: 20px 16px 32px; background: var(--background); color: var(--text);
  font: 1rem/1.4 Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 10px; padding: 0 4px 20px; font-size: 1.15rem; font-weight: 700; }
header svg { width: 32px; height: 32px; }
main { display: grid; gap: 12px; grid-template-columns: minmax(0, 1fr); }
section { padding: 20px; border-radius: 18px; background: var(--surface); }
h1 { margin: 14px 0 4px; font-size: 1.875rem; line-height: 1.2; letter-spacing: -0.02em; text-wrap: balance; }
h2 { margin-bottom: 14px; color: var(--secondary); font-size: 0.875rem; }
b { font-weight: 600; }
small { display: block; color: var(--secondary); font-size: 0.875rem; }
footer { padding: 4px; text-align: center; }
#offline { margin-bottom: 12px; padding: 12px 16px; border-radius: 14px; background: var(--tint); font-size: 0.875rem; }
.neutral { --tint: var(--muted); color: var(--secondary); }
.accent { --tint: var(--accent-tint); color: var(--accent); }
.success { --tint: var(--success-tint); color: var(--success); }
.warning { --tint: var(--warning-tint); color: var(--warning); }
.split { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 2px 16px; }
.pill { display: inline-flex; align-items: center; gap: 6px; padding: 4px 10px; border-radius: 99px;
  background: var(--tint); font-size: 0.8125rem; font-weight: 600; }
.pill::before { content: ''; width: 6px; height: 6px; border-radius: 50%; background: currentColor; }

.route { display: block; width: calc(100% - 20px); height: 48px; margin: 20px 10px 0; overflow: visible; }
.route line { stroke: var(--accent); stroke-width: 5; stroke-linecap: round; }
.route .remaining { stroke: var(--outline); stroke-width: 3; stroke-dasharray: 0 8; }
.route .pickup { fill: var(--surface); stroke: var(--text); stroke-width: 4; }
.route .dropoff { fill: var(--text); }
.route.success line { stroke: var(--success); }
.truck { overflow: visible; color: #1F5AF0; }
.truck.stale { color: #7C8596; }
.towns { display: grid; grid-template-columns: 1fr 1fr; gap: 16px; font-size: 1.0625rem; }
.towns > :last-child { text-align: right; }
.position { margin-top: 20px; padding: 12px 16px; border-radius: 14px; background: var(--muted); }

ol { list-style: none; }
li { position: relative; padding: 0 0 18px 32px; }
li:last-child { padding-bottom: 0; }
li::before { content: ''; position: absolute; top: 2px; left: 0; box-sizing: border-box; width: 18px; height: 18px;
  border: 2px solid var(--outline); border-radius: 50%; }
li:not(:last-child) > div::before { content: ''; position: absolute; top: 24px; bottom: 2px; left: 8px; width: 2px;
  background: var(--divider); }
li.upcoming { color: var(--secondary); }
li.current::before { border: 5px solid var(--accent); }
li.done::before { border: 0; background: var(--text); }
li.done::after { content: ''; position: absolute; top: 6px; left: 6.5px; width: 3px; height: 6px;
  border: solid var(--surface); border-width: 0 2px 2px 0; transform: rotate(45deg); }
dl > div + div { margin-top: 10px; padding-top: 10px; border-top: 1px solid var(--divider); }
dt { color: var(--secondary); }

.ended { grid-column: 1 / -1; padding: 56px 24px; text-align: center; }
.ended svg { width: 200px; fill: none; stroke: var(--outline); stroke-width: 3; stroke-linecap: round; }
.ended circle:first-child { fill: var(--muted); stroke: none; }
.ended h1 { margin: 20px 0 8px; font-size: 1.5rem; }
.ended p { max-width: 26em; margin: auto; text-wrap: balance; }

@media (min-width: 720px) {
  body { padding-top: 48px; }
  main { gap: 16px; grid-template-columns: repeat(2, minmax(0, 1fr)); }
  section { padding: 28px 32px; }
  .summary, footer { grid-column: 1 / -1; }
  .summary h1 { font-size: 2.625rem; }
}
`;
