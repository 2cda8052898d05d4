@font-face {
  font-family: NotoSans-Regular;
  src: url('../../assets/fonts/NotoSans-Regular.ttf');
}
@font-face {
  font-family: NotoSans-Medium;
  src: url('../../assets/fonts/NotoSans-Medium.ttf');
}
@font-face {
  font-family: NotoSans-SemiBold;
  src: url('../../assets/fonts/NotoSans-SemiBold.ttf');
}
@font-face {
  font-family: NotoSans-Bold;
  src: url('../../assets/fonts/NotoSans-Bold.ttf');
}
@font-face {
  font-family: NotoSans-ExtraBold;
  src: url('../../assets/fonts/NotoSans-ExtraBold.ttf');
}
@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
}

/* A phone has no scroll bars, and the fields draw their own focus state. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.with-insets > div[style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 30px !important;
}

/* A multiline input on a phone grows with its text. */
textarea {
  field-sizing: content;
}
