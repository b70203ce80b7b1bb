html {
  color-scheme: light dark;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
  margin: 0;
  background: light-dark(#dfe9e8, #050c0d);
  color: light-dark(#0e2425, #e7f1f1);
  font: 15px/20px Inter-Regular;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #16282a;
  border-radius: 32px;
  box-shadow: 0 16px 48px #0e242540;
}

aside {
  display: grid;
  gap: 16px;
  width: 240px;
}

h1,
p {
  margin: 0;
}

h1 {
  font: 20px/26px Inter-Bold;
}

p {
  color: light-dark(#526869, #98afb0);
}

a {
  color: light-dark(#087575, #5ed4d4);
  font-family: Inter-SemiBold;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 14px 16px;
  border-radius: 14px;
  background: light-dark(#fff, #132324);
  font-family: Inter-SemiBold;
  cursor: pointer;
}

input {
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: 13px;
  background: radial-gradient(circle, #fff 10px, transparent 11px) left / 26px no-repeat #7d9091;
  appearance: none;
  transition: background 0.15s;
}

input:checked {
  background-color: #087575;
  background-position: right;
}
