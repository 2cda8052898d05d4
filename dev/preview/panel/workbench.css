.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dfe3ec;
  color: #0f172a;
  font: 13px/18px NotoSans-Regular;
}
.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #0b1020;
  border-radius: 56px;
  box-shadow: 0 24px 60px rgb(15 23 42 / 25%);
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.island,
.home-indicator {
  position: absolute;
  left: 50%;
  border-radius: 20px;
  transform: translateX(-50%);
  pointer-events: none;
}
.island {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #000;
}
.home-indicator {
  bottom: 8px;
  width: 130px;
  height: 5px;
  background: #8592a8;
}
.panel {
  display: grid;
  gap: 18px;
  box-sizing: border-box;
  width: 420px;
  max-height: 100vh;
  padding: 24px 0;
  overflow-y: auto;
}
.panel h1 {
  margin: 0;
  font: 22px NotoSans-ExtraBold;
}
.panel h2 {
  margin: 0;
  color: #475569;
  font: 12px NotoSans-SemiBold;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
.panel section {
  display: grid;
  gap: 8px;
}
.panel .row,
.panel label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.panel .logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.panel button,
.panel input:not([type]) {
  padding: 8px 12px;
  border: 1px solid #cbd2e0;
  border-radius: 12px;
  background: #fff;
  color: inherit;
  font: inherit;
  text-align: left;
}
.panel button {
  cursor: pointer;
}
.panel button:hover,
.panel button[aria-pressed='true'] {
  border-color: #1f3df5;
  background: #e9eeff;
}
.panel strong {
  display: block;
  font: 12px/18px NotoSans-SemiBold;
}
.panel small {
  color: #5b6980;
}
.panel a {
  color: #1f3df5;
}
