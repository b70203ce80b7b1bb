html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#root {
  display: flex;
}

/* A phone has neither permanent scroll bars nor a focus ring inside a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The stand-ins for a phone's notification banner and system dialogs. */
.notification-banner,
.system-dialog {
  box-sizing: border-box;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fdfdfd, #2c2c2e);
  box-shadow: 0 8px 32px #0005;
  color: light-dark(#111, #fff);
  font: 15px/20px Inter-Regular;
}

.notification-banner {
  position: fixed;
  inset: 8px 8px auto;
  width: calc(100% - 16px);
  padding: 12px 16px;
  text-align: left;
}

.notification-banner strong,
.system-dialog strong {
  display: block;
  font: 15px/20px Inter-SemiBold;
}

.system-dialog {
  width: 280px;
  padding: 20px;
  text-align: center;
}

.system-dialog form {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}

.system-dialog button {
  flex: 1;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: light-dark(#e9e9eb, #48484a);
  color: inherit;
  font: 15px Inter-SemiBold;
}
