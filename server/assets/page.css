/* The colors, radii and type sizes are those of the app's design tokens. */

@font-face {
  font-family: Solway;
  src: url("solway-extra-bold.ttf");
  font-weight: 800;
  font-display: swap;
}

:root {
  --page: #f7f5ec;
  --card: #fffefa;
  --input: #edeadc;
  --border: #e0dccb;
  --text: #17302e;
  --secondary-text: #4f635f;
  --accent: #0e6b68;
  --on-accent: #ffffff;
  --danger: #ae3223;
  --danger-tint: #fae4de;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a1514;
    --card: #142322;
    --input: #1e3230;
    --border: #27403d;
    --text: #eaf1e8;
    --secondary-text: #a2b7b1;
    --accent: #63cbbe;
    --on-accent: #06211f;
    --danger: #f59483;
    --danger-tint: #40201b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font-family: Solway, serif;
  font-weight: 800;
  line-height: 1.15;
}

h1 {
  font-size: clamp(1.625rem, 8vw, 2.125rem);
}

h2 {
  font-size: 1.3125rem;
}

header {
  background:
    url("waves.svg") bottom / 100% 62% no-repeat,
    radial-gradient(circle at 86% 0, #ffffff1f 140px, transparent 141px),
    linear-gradient(#2ba3a6, #0b4f63 78%);
  color: #ffffff;
}

header .column {
  padding-block: clamp(112px, 17vh, 200px) 20px;
  background: url("fish.svg") right 16px top clamp(4px, 2vh, 48px) / auto clamp(104px, 14vh, 150px)
    no-repeat;
}

header p {
  margin-top: 4px;
  font-size: 0.9375rem;
}

.column {
  max-width: 480px;
  margin-inline: auto;
  padding: 16px max(16px, env(safe-area-inset-right)) max(24px, env(safe-area-inset-bottom))
    max(16px, env(safe-area-inset-left));
}

.card {
  margin-bottom: 16px;
  padding: 20px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}

.secondary {
  margin-top: 4px;
  color: var(--secondary-text);
  font-size: 0.9375rem;
}

.footnote {
  margin: 8px 16px 0;
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.error {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--danger-tint);
  color: var(--danger);
  font-size: 0.9375rem;
  font-weight: 600;
}

label {
  display: block;
  margin: 16px 0 6px;
  color: var(--secondary-text);
  font-size: 0.9375rem;
}

input,
button {
  min-height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  font: inherit;
}

input {
  width: 100%;
  min-width: 0;
  background: var(--input);
  color: inherit;
}

/* Drawn as plain text. The negative margins offset the height of the touch target. */
input[readonly] {
  display: block;
  min-height: 48px;
  margin-block: -12px;
  padding: 0;
  border-radius: 0;
  background: none;
  font-weight: 600;
}

button {
  font-weight: 600;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.75;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

input:focus-visible {
  outline-offset: -2px;
}

.password {
  display: flex;
  border-radius: 14px;
  background: var(--input);
}

.password button {
  flex: none;
  background: none;
  color: var(--accent);
}

.password input {
  outline: none;
}

.password:has(input:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.primary {
  width: 100%;
  margin-top: 24px;
  background: var(--accent);
  color: var(--on-accent);
}

@media (min-width: 600px) {
  main.column {
    padding-top: 32px;
  }

  .card {
    padding: 24px;
  }

  .footnote {
    margin-inline: 24px;
  }
}
