/* Inter takes a name from react-native-web's system font stack, so the app's styles select it. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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

/* Phones draw neither scroll bars that take up space nor a focus ring around inputs. */
.phone-app * {
  scrollbar-width: none;
}

.phone-app :is(input, textarea) {
  outline: none;
}

/* An iframe has no safe area. This supplies one to elements that are padded by its env() values. */
.phone-app.framed [style*='safe-area-inset-top'] {
  padding-top: 47px !important;
  padding-bottom: 34px !important;
}
