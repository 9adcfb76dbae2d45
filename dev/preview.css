@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../assets/fonts/Fraunces-SemiBold.ttf');
}
@font-face {
  font-family: Fraunces-SemiBoldItalic;
  src: url('../assets/fonts/Fraunces-SemiBoldItalic.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Italic;
  src: url('../assets/fonts/Inter-Italic.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  color-scheme: light dark;
}

#root {
  display: flex;
}

/* Phones break Korean between words, draw no scroll bars, and have no scroll anchoring. */
:lang(ko) {
  word-break: keep-all;
}
* {
  scrollbar-width: none;
  overflow-anchor: none;
}
