.workbench {
  display: flex;
  flex: 1;
  gap: 48px;
  align-items: center;
  justify-content: center;
  padding: 24px;
  background: #d9d6d0;
  color: #1c1917;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.workbench iframe {
  width: 390px;
  height: min(844px, 100%);
  border-radius: 28px;
  box-shadow: 0 0 0 8px #1c1917;
}

.workbench aside {
  display: grid;
  gap: 14px;
  width: 300px;
  max-height: 100%;
  overflow: auto;
  padding: 20px;
  border-radius: 20px;
  background: white;
}

.workbench h1 {
  font-size: 20px;
  font-weight: 700;
}

.workbench label {
  display: grid;
  gap: 4px;
}

.workbench label:has([type='checkbox']) {
  display: flex;
  gap: 8px;
}

.workbench button,
.workbench select,
.workbench input:not([type='checkbox']) {
  padding: 8px 10px;
  border-radius: 10px;
  background: #ece9e4;
}

.workbench button {
  font-weight: 600;
}

.workbench input:invalid {
  outline: 2px solid #be2a20;
}
