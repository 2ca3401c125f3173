@font-face {
  font-family: Oswald;
  font-display: swap;
  src: url(fonts/Oswald_400Regular.ttf);
}
@font-face {
  font-family: Oswald;
  font-weight: 500;
  font-display: swap;
  src: url(fonts/Oswald_500Medium.ttf);
}
@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 700;
  font-display: swap;
  src: url(fonts/BarlowCondensed_700Bold.ttf);
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #eeeeee;
  --border: #cccccc;
  --text: #1d1d1d;
  --secondary-text: #555555;
  --error: #cc0000;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1d1d1d;
    --surface: #2e2e2e;
    --border: #444444;
    --text: #ffffff;
    --secondary-text: #aaaaaa;
    --error: #ff7070;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
.error:empty {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--secondary-text);
  font:
    1rem/1.45 Oswald,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 32px 12px;
  background:
    repeating-linear-gradient(102deg, transparent 0 46px, #ffffff1f 47px 48px, transparent 49px),
    linear-gradient(#0f7048, #134531);
  color: #ffffff;
  text-align: center;
}

.wordmark {
  font:
    700 44px/1 'Barlow Condensed',
    sans-serif;
  letter-spacing: 1.5px;
}

main {
  flex: 1;
  width: min(100%, 440px);
  margin: 0 auto;
  padding: 24px;
}

footer {
  padding: 16px;
  font-size: 0.8125rem;
  text-align: center;
}

h1,
h2,
strong,
label {
  color: var(--text);
  font-weight: 500;
}

h1 {
  margin-bottom: 4px;
  outline: none;
  font-size: 1.5rem;
}

h2 {
  margin: 24px 0 12px;
  padding-bottom: 4px;
  border-bottom: 1px solid var(--border);
  font-size: 1.125rem;
}

ol,
ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
}

label {
  display: block;
  margin: 16px 0 4px;
}

input {
  width: 100%;
  min-height: 54px;
  padding: 0 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

#code {
  font:
    700 1.75rem 'Barlow Condensed',
    sans-serif;
  letter-spacing: 8px;
}

.centered {
  text-align: center;
}

.error {
  margin-top: 12px;
  color: var(--error);
}

.code-cells {
  display: flex;
  gap: 8px;
  margin: 16px 0 24px;
}

.code-cells span {
  flex: 1;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
  font:
    700 40px/64px 'Barlow Condensed',
    sans-serif;
}

.pools {
  padding: 0;
  list-style: none;
}

.pools li {
  padding: 12px 16px;
  border-radius: 8px;
  background: var(--surface);
  color: var(--text);
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 50px;
  margin-top: 12px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--text);
  color: var(--background);
  font:
    500 1rem Oswald,
    sans-serif;
  text-decoration: none;
  cursor: pointer;
}

.button:active,
.button:disabled {
  opacity: 0.6;
}

.button:focus-visible,
input:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.outlined {
  border-color: var(--text);
  background: none;
  color: var(--text);
}

.destructive {
  margin-top: 24px;
  background: var(--error);
}
