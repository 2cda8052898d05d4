.system-sheet {
  display: grid;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 20px 40px;
  border: 0;
  border-radius: 16px 16px 0 0;
  background: #f2f2f7;
  color: #111;
  font: 14px/20px NotoSans-Regular;
}
.system-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}
.system-sheet h2 {
  margin: 0;
  font: 15px NotoSans-SemiBold;
}
.system-sheet p {
  margin: 0;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system-sheet img {
  justify-self: center;
  max-width: 100%;
  max-height: 50vh;
  border-radius: 8px;
}
.system-sheet button {
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0a58ca;
  font: 15px NotoSans-SemiBold;
}
