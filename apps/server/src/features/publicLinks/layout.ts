import { markup, type Html } from './html';
import type { Words } from './words';

const STYLE = markup`
:root { color-scheme: light dark; --accent: #fc8019; --link: #b45309; --on-accent: #282c3f;
  --text: #282c3f; --muted: #686c7c; --page: #fff; --card: #f8f8f8; --line: #e6e6e6; --tint: #fc80191f }
@media (prefers-color-scheme: dark) { :root { --accent: #4a9dff; --link: #4a9dff; --on-accent: #121212;
  --text: #e6e6e6; --muted: #aaa; --page: #121212; --card: #1e1e1e; --line: #333; --tint: #4a9dff29 } }
* { box-sizing: border-box }
body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 16px/1.5 Inter, system-ui, sans-serif }
header { border-bottom: 1px solid var(--line); font-size: 18px; font-weight: 700 }
header div, main { max-width: 720px; margin: auto; padding: 16px 24px }
header span, a { color: var(--link) }
h1 { margin: 4px 0; font-size: 26px; line-height: 1.25 }
p, small { margin: 0; color: var(--muted); font-size: 14px }
main { padding-block: 24px 48px }
a { text-decoration: none }
a:hover, a:active { opacity: .8 }
ul { margin: 24px 0; padding: 0; list-style: none }
li a { display: flex; gap: 16px; align-items: center; margin: 8px 0; padding: 12px 16px;
  border-radius: 12px; background: var(--card); color: inherit; font-weight: 600 }
small { display: block; font-weight: 400 }
svg { flex: none; width: 44px; height: 44px; padding: 11px; border-radius: 50%; background: var(--tint);
  fill: none; stroke: var(--accent); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }
img, video, audio { display: block; max-width: 100%; max-height: 65vh; margin: 24px auto; border-radius: 12px }
.thumbnail { position: relative; display: flex; flex: none }
.thumbnail img { position: absolute; width: 44px; height: 44px; margin: 0; border-radius: 8px;
  object-fit: cover; object-position: top }
main img { outline: 1px solid var(--line); outline-offset: -1px }
p + .button { margin-top: 24px }
pre, figure { margin: 24px 0; padding: 16px; border-radius: 12px; background: var(--card);
  font: inherit; white-space: pre-wrap }
figure, .notice { padding: 56px 0; text-align: center }
figure svg, .notice svg { width: 80px; height: 80px; padding: 22px }
.notice h1 { margin: 16px 0 8px }
.back { display: inline-block; margin-top: -12px; padding: 10px 0; font-weight: 600 }
.button { display: block; margin-top: 8px; padding: 14px; border-radius: 16px; background: var(--accent);
  color: var(--on-accent); font-weight: 600; text-align: center }
.button + .button { background: var(--tint); color: var(--text) }
`;

const ICON_PATHS = {
  file: 'M6 2h8l5 5v15H6zM14 2v5h5',
  folder: 'M3 5h6l2 3h10v11H3z',
  closed: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
};

export const icon = (name: keyof typeof ICON_PATHS): Html =>
  markup`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;

export function layout({ language }: Words, title: string, content: Html): string {
  return markup`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Document Vault</title>
<style>${STYLE}</style>
<header><div>Document <span>Vault</span></div></header>
<main>${content}</main>
</html>`.source;
}
