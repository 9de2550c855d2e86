@font-face {
  font-family: 'NotoSans-Regular';
  src: url('/fonts/NotoSans-Regular.ttf');
}

@font-face {
  font-family: 'NotoSans-Medium';
  src: url('/fonts/NotoSans-Medium.ttf');
}

@font-face {
  font-family: 'NotoSans-Bold';
  src: url('/fonts/NotoSans-Bold.ttf');
}

@font-face {
  font-family: 'NotoSansBengali-Regular';
  src: url('/fonts/NotoSansBengali-Regular.ttf');
}

@font-face {
  font-family: 'NotoSansBengali-Medium';
  src: url('/fonts/NotoSansBengali-Medium.ttf');
}

@font-face {
  font-family: 'NotoSansBengali-Bold';
  src: url('/fonts/NotoSansBengali-Bold.ttf');
}

/* A phone falls back to a system font for other scripts; a computer may have none. */
@font-face {
  font-family: 'NotoSans-Regular';
  src: url('/fonts/NotoSansBengali-Regular.ttf');
  unicode-range: U+0980-09FF;
}

@font-face {
  font-family: 'NotoSans-Medium';
  src: url('/fonts/NotoSansBengali-Medium.ttf');
  unicode-range: U+0980-09FF;
}

@font-face {
  font-family: 'NotoSans-Bold';
  src: url('/fonts/NotoSansBengali-Bold.ttf');
  unicode-range: U+0980-09FF;
}

@font-face {
  font-family: 'NotoSansBengali-Regular';
  src: url('/fonts/NotoSans-Regular.ttf');
  unicode-range: U+0900-0963, U+0966-097F;
}

@font-face {
  font-family: 'NotoSansBengali-Medium';
  src: url('/fonts/NotoSans-Medium.ttf');
  unicode-range: U+0900-0963, U+0966-097F;
}

@font-face {
  font-family: 'NotoSansBengali-Bold';
  src: url('/fonts/NotoSans-Bold.ttf');
  unicode-range: U+0900-0963, U+0966-097F;
}
