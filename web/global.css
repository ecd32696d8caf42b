/* These colors apply before the app runs, so they repeat app/styles/themes.ts. */
:root {
  --background: #f6f6f6;
  --focus-ring: #222222;
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121214;
    --focus-ring: #f2f2f3;
  }
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
  font-family: Figtree-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Inset, because cards and scroll views clip whatever is drawn outside a control. */
:focus-visible {
  outline: 3px solid var(--focus-ring);
  outline-offset: -3px;
}

/* A heading takes the focus after a navigation, but is not a control. */
[role='heading']:focus-visible {
  outline: none;
}

.splash {
  margin: auto;
  padding: 16px;
  text-align: center;
}

.visually-hidden {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
