/** The app's light and black themes, and its parts, for pages that load no script. */
export const STYLES = `
@font-face {
  font-family: Inter; font-weight: 100 900; font-display: swap;
  src: url(/static/inter.woff2) format('woff2');
}
:root {
  color-scheme: light dark;
  --background: #fffdf9; --container: #f8f3ea; --container-high: #eae3d6;
  --primary: #785900; --on-primary: #ffffff;
  --primary-container: #fae8b0; --on-primary-container: #4a3600;
  --text: #1d1b16; --muted: #4a4739; --error: #ba1a1a;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000; --container: #121416; --container-high: #2a2c2e;
    --primary: #a8c7fa; --on-primary: #003258;
    --primary-container: #004a77; --on-primary-container: #d1e4ff;
    --text: #e3e2e6; --muted: #c4c6d0; --error: #ffb4ab;
  }
}

* { box-sizing: border-box; margin: 0; min-width: 0; }
body {
  display: flex; flex-direction: column; gap: 24px;
  max-width: 42rem; min-height: 100dvh; margin: auto; padding: 16px;
  background: var(--background); color: var(--text);
  font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { display: flex; flex: 1; flex-direction: column; gap: 24px; }
h1, .title { font-size: 2rem; font-weight: 600; line-height: 1.25; letter-spacing: -.02em; }
h2 { font-size: 1.375rem; font-weight: 600; line-height: 1.27; letter-spacing: -.01em; }
a { color: var(--primary); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
img, video, audio, svg { display: block; }

.display { font-size: clamp(3.125rem, 13vw, 4.5rem); font-weight: 700; line-height: 1; letter-spacing: -.04em; }
.lead { color: var(--muted); font-size: 1.125rem; }
.muted { color: var(--muted); font-size: .875rem; }
.typed { white-space: pre-line; }
.highlight { color: var(--primary); font-size: 1.375rem; font-weight: 700; }
.stack { display: flex; flex-direction: column; gap: 12px; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.card { padding: 24px; border-radius: 24px; background: var(--container); scroll-margin: 16px; }
.cards { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(17rem, 100%), 1fr)); gap: 12px; }
blockquote { padding: 16px; border: 2px solid var(--container-high); border-radius: 28px; }
.unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
@media (min-height: 36rem) {
  .docked { position: sticky; bottom: 0; margin: -12px 0; padding: 12px 0; background: var(--background); }
}
.bullets { padding-left: 20px; }
.bullets ::marker { color: var(--primary); }

.button, .chip, .brand, footer a { display: inline-flex; align-items: center; text-decoration: none; }
.button {
  flex: 1 1 14rem; justify-content: center; min-height: 48px; padding: 8px 24px; border-radius: 24px;
  background: var(--primary); color: var(--on-primary); font-weight: 600; text-align: center;
}
.button.tonal { background: var(--primary-container); color: var(--on-primary-container); }
.chip {
  min-height: 36px; padding: 4px 14px; border-radius: 12px;
  background: var(--container-high); color: var(--text); font-size: .875rem; font-weight: 500;
}
.chip.warning { background: var(--error); color: var(--background); font-weight: 600; }
a.chip, .brand, footer a { min-height: 44px; }
.button:hover, a.chip:hover { opacity: .88; }
.button:active, a.chip:active { scale: .97; }

body > header { justify-content: space-between; }
.brand { gap: 10px; color: var(--text); font-size: 1.375rem; font-weight: 700; letter-spacing: -.02em; }
.brand::before { content: ''; width: 32px; height: 32px; background: var(--primary); mask: url(/static/mark.svg); }
footer.row { gap: 0 20px; }
footer a { color: var(--muted); font-size: .875rem; }
footer a:hover { text-decoration: underline; }

.picture { width: 100%; height: auto; max-height: 80vh; border-radius: 24px; object-fit: contain; }
video.picture { background: #000000; }
.cover .picture { aspect-ratio: 2; object-fit: cover; }
audio { width: 100%; }
.person { display: flex; align-items: center; gap: 16px; color: inherit; text-decoration: none; }
.avatar {
  display: grid; flex: none; place-items: center; width: 2.2em; height: 2.2em; border-radius: 28%;
  background: linear-gradient(135deg, var(--primary-container), var(--container-high));
  color: var(--on-primary-container); font-size: 1.375rem; font-weight: 700; object-fit: cover;
}
.person.large { flex-wrap: wrap; }
.large .avatar { font-size: 2.5rem; }

.stage { width: 100%; fill: none; stroke: var(--primary); stroke-width: 2.5; stroke-linecap: round; stroke-linejoin: round; }
.stage .solid { fill: var(--background); }
.stage .beam { fill: var(--primary-container); stroke: none; opacity: .55; transform-box: fill-box; transform-origin: top; }
@media (prefers-reduced-motion: no-preference) {
  .stage .beam { animation: sweep 4s ease-out; }
  .stage .beam + .beam { --from: -14deg; }
}
@keyframes sweep { from { rotate: var(--from, 14deg); opacity: 0; } }
`;
