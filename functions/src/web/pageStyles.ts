/** The colours and type scale of `mobile/src/theme`, for every page that a function serves. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #fff; --surface: #f4f6fa; --border: #e1e5ee; --text: #151925; --muted: #5b6478;
  --accent: #2b4fcb; --accent-background: #ebf0fe;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1018; --surface: #1c2130; --border: #2a3042; --text: #f1f3f8; --muted: #9ba4b8;
    --accent: #93abff; --accent-background: #1d2750;
  }
}
* { box-sizing: border-box; }
body {
  max-width: 40rem; margin: 0 auto; padding: 0 1rem 2rem;
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.6 system-ui, Roboto, "Hiragino Sans", "Noto Sans JP", sans-serif;
}
h1 { margin: 1rem 0 0.25rem; font-size: 1.375rem; line-height: 1.35; }
h2 { margin: 1.75rem 0 0.5rem; font-size: 1.0625rem; line-height: 1.35; }
p { margin: 0 0 0.75rem; }
a { color: var(--accent); }
.muted { color: var(--muted); }
.brand {
  display: flex; align-items: center; gap: 0.5rem; min-height: 3.5rem;
  color: var(--accent); font-size: 1.0625rem; font-weight: 700;
}
.brand svg { width: 1.375rem; fill: currentColor; }
`;
