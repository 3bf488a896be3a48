@font-face {
  font-family: Inter;
  font-weight: 300;
  src: url(/fonts/inter_light.ttf);
}

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url(/fonts/inter_regular.ttf);
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(/fonts/inter_semibold.ttf);
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url(/fonts/inter_bold.ttf);
}

@font-face {
  font-family: Inter;
  font-weight: 900;
  src: url(/fonts/inter_black.ttf);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #1d2027;
  color: #a9b1c0;
  font:
    13px Inter,
    sans-serif;
}

#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: #0a0c11;
  user-select: none;
}

.loading {
  margin: auto;
  padding: 48px;
  text-align: center;
}

.system-dialog {
  position: absolute;
  inset: 0;
  z-index: 1;
  display: grid;
  place-items: center;
  background: #0008;
}

.system-dialog > div {
  display: grid;
  gap: 8px;
  width: 230px;
  padding: 20px;
  border-radius: 20px;
  background: #2b2f3a;
  color: #f4f6fb;
  font-size: 15px;
  text-align: center;
}

.system-dialog button,
#device-panel :is(button, select) {
  padding: 6px 10px;
  border: 0;
  border-radius: 8px;
  background: #3a4050;
  color: #f4f6fb;
  font: inherit;
  cursor: pointer;
}

.system-dialog button {
  height: 44px;
}

#device-panel {
  display: none;
  flex: none;
  width: 290px;
  max-height: min(864px, 100dvh - 24px);
  overflow-y: auto;
  accent-color: #ffb938;
  color-scheme: dark;
}

#device-panel section {
  margin-bottom: 8px;
  padding: 12px 14px;
  border-radius: 14px;
  background: #12151d;
}

#device-panel summary {
  color: #f4f6fb;
  font-weight: 600;
  cursor: pointer;
}

#device-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
  margin-top: 6px;
}

#device-panel details > button {
  margin: 8px 6px 0 0;
}

.outputs {
  display: flex;
  align-items: center;
  gap: 16px;
  line-height: 1.5;
}

.lamp {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: #272d3a;
}

.lamp > div {
  height: 100%;
  border-radius: 50%;
  background: #fff6dc;
  box-shadow: 0 0 18px 4px #ffb938;
}

@media (min-width: 900px) and (min-height: 500px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 44px);
    border: 10px solid #000;
    border-radius: 34px;
    box-shadow: 0 0 0 2px #3a4050;
  }

  /* The phone rotates for the Concert Display. */
  #phone:has([data-testid='concert-display']) {
    width: 844px;
    height: 390px;
  }

  #device-panel {
    display: block;
  }
}
