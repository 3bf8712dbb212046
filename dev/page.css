@font-face {
  font-family: Inter-Regular;
  src: url('../apps/tablet/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Italic;
  src: url('../apps/tablet/assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../apps/tablet/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../apps/tablet/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../apps/tablet/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: FiraCode-Regular;
  src: url('../apps/tablet/assets/fonts/FiraCode-Regular.ttf');
}
@font-face {
  font-family: FiraCode-SemiBold;
  src: url('../apps/tablet/assets/fonts/FiraCode-SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip !important;
}

#root {
  display: flex;
  /* As on a tablet, only text with the `selectable` prop can be selected. */
  -webkit-user-select: none;
  user-select: none;
}

/* Yoga's defaults for icons and text, which react-native-web applies only to views. */
:where(#root svg) {
  flex-shrink: 0;
}
:where(#root [dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* A covered screen keeps its size. At `display: none` a FlashList's rows measure zero, and it renders them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* What a tablet hides by opacity is taken out of find-in-page too. */
#root [inert][data-testid='hidden'] {
  visibility: hidden;
}
