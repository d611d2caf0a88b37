:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
  color-scheme: light dark;
}

/* A phone with a home button */
@media (max-height: 700px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }
}

/* A tablet */
@media (min-width: 700px) {
  :root {
    --top-inset: 24px;
    --bottom-inset: 20px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone has overlay scroll indicators and draws no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, text shrinks in a row and breaks inside a word that is wider than its line. */
:where([dir]) {
  min-width: 0;
}

code {
  overflow-wrap: anywhere;
}

/* A phone's multiline text field grows with its text. */
textarea {
  field-sizing: content;
}

/* A desktop browser reports env(safe-area-inset-*) as 0. This gives the element that measures them a phone's values. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

.system-bar {
  position: fixed;
  inset-inline: 0;
  z-index: 2147483647;
  display: flex;
  align-items: center;
  overflow: hidden;
  color: CanvasText;
  pointer-events: none;
}

.status-bar {
  top: 0;
  height: var(--top-inset);
  gap: 5px;
  padding-inline: calc(var(--top-inset) * 0.65);
  font: min(15px, calc(var(--top-inset) * 0.6)) Geist-SemiBold;
  text-size-adjust: none;
}

.status-bar::before {
  flex: 1;
  content: '9:41';
}

.home-bar {
  bottom: 0;
  height: min(21px, var(--bottom-inset));
  justify-content: center;
}

.home-bar::before {
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  content: '';
}

/* A covered screen keeps its layout on a phone. With `display: none`, every row of a virtualized list
   measures 0 and the list mounts them all. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
