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

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field or a backdrop. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000;
  color: #b3b3b3;
  font:
    15px NotoSans-Regular,
    sans-serif;
}

/*
 * env(safe-area-inset-*) is 0 on a computer and cannot be set, so the element
 * that is padded with it gets a phone's insets instead.
 */
body > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

@media (max-height: 700px) {
  body > [style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

.pdf-page {
  width: 100%;
  margin-bottom: 8px;
  background: #fff;
}

.picker-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 60%);
}

.picker {
  width: 240px;
  padding: 24px 24px 12px;
  border-radius: 24px;
  background: light-dark(#fff, #272727);
  color: light-dark(#000, #fff);
  font:
    16px NotoSans-Medium,
    NotoSansBengali-Medium,
    sans-serif;
  text-align: right;
}

.picker label {
  display: grid;
  gap: 14px;
  margin-bottom: 12px;
  text-align: left;
}

.picker input {
  padding: 12px;
  border: 1px solid light-dark(#c6c6c6, #444);
  border-radius: 10px;
  font: inherit;
}

.picker button {
  min-width: 64px;
  min-height: 44px;
  border: 0;
  background: none;
  color: light-dark(#256b29, #62c268);
  font: inherit;
  cursor: pointer;
}
