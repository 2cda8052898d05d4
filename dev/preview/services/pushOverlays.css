.push-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1000;
  display: grid;
  grid-template-columns: 38px 1fr auto;
  column-gap: 10px;
  padding: 13px 14px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#ececf1, #33343c);
  box-shadow: 0 8px 28px rgb(0 0 0 / 25%);
  color: light-dark(#111, #fff);
  color-scheme: light dark;
  font: 14px/19px NotoSans-Regular;
  text-align: left;
  overflow-wrap: anywhere;
  cursor: pointer;
  animation: push-banner-enter 250ms ease-out;
}
.with-insets .push-banner {
  top: 50px;
}
.push-banner::before {
  grid-row: 1 / 3;
  align-self: center;
  height: 38px;
  border-radius: 9px;
  background:
    url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 48"><path d="M8 9c0 15 16 11 16 25M40 9c0 15-16 11-16 25M24 9v31" fill="none" stroke="white" stroke-width="5" stroke-linecap="round"/></svg>')
      center / 64% no-repeat,
    linear-gradient(135deg, #0b1550, #1f3df5);
  content: '';
}
.push-banner strong {
  font: 14px/19px NotoSans-SemiBold;
}
.push-banner small {
  color: light-dark(#555, #c5c5cc);
}
.push-banner span {
  grid-column: 2 / 4;
}
@keyframes push-banner-enter {
  from {
    transform: translateY(-120px);
  }
}

.push-dialog {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  width: 248px;
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 20px;
  background: #f2f2f7;
  color: #111;
}
.push-dialog::backdrop {
  background: rgb(0 0 0 / 40%);
}
.push-dialog h2 {
  grid-column: 1 / 3;
  margin: 0;
  font: 16px/22px NotoSans-SemiBold;
  text-align: center;
}
.push-dialog button {
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: #fff;
  color: #0a58ca;
  font: 15px NotoSans-SemiBold;
}
