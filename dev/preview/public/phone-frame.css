.phone {
  position: relative;
  box-sizing: content-box;
  flex: none;
  width: 390px;
  height: 844px;
  overflow: hidden;
  border: 10px solid #2c2f34;
  border-radius: 52px;
  outline: 1px solid #4a4f57;
  background: #000;
  transform-origin: top;

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    color-scheme: normal;
  }
}

.phone-status-bar,
.phone-camera,
.phone-home-bar {
  position: absolute;
  pointer-events: none;
}

/* Inverts whatever is behind it, so that it shows in both of the app's themes. */
.phone-status-bar,
.phone-home-bar {
  color: #fff;
  mix-blend-mode: difference;
}

.phone-status-bar {
  inset: 15px 28px auto 36px;
  display: flex;
  justify-content: space-between;
  font-family: NotoSans-Medium, sans-serif;
}

.phone-camera {
  top: 14px;
  left: 185px;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: #1d1f22;
}

.phone-home-bar {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

.phone-overlay {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 16px;
  padding: 8px;
  background: var(--page);
}

.phone-banner {
  position: absolute;
  inset: 50px 12px auto;
  visibility: hidden;
  filter: drop-shadow(0 4px 12px rgb(0 0 0 / 50%));
  animation: show-banner 6s;
}

@keyframes show-banner {
  0%,
  100% {
    translate: 0 -160px;
  }

  5%,
  95% {
    visibility: visible;
    translate: 0;
  }
}
