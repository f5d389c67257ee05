html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#phone,
#root {
  display: flex;
  width: 100%;
  height: 100%;
}
#root input,
#root textarea {
  outline: none;
}
#dev-panel {
  display: none;
}

@media (min-width: 820px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #d8d3cb;
  }
  #phone {
    width: 390px;
    flex: none;
    height: min(844px, 100vh - 68px);
    overflow: hidden;
    border: solid #10312b;
    border-width: 22px 10px;
    border-radius: 36px / 48px;
    box-shadow: 0 20px 50px rgba(16, 49, 43, 0.3);
  }
  #dev-panel {
    display: block;
    width: 350px;
    height: min(888px, 100vh - 24px);
    overflow-y: auto;
    color: #212121;
    font:
      14px/20px -apple-system,
      Roboto,
      'Segoe UI',
      sans-serif;
  }
}

@media (min-width: 1200px) {
  #dev-panel {
    width: 712px;
  }
  #dev-panel .sections {
    columns: 2;
    column-gap: 12px;
  }
}

#dev-panel header {
  margin: 4px 0 12px;
}
#dev-panel h1 {
  margin: 0 0 4px;
  color: #10312b;
  font-size: 20px;
}
#dev-panel section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
}
#dev-panel h2,
#dev-panel p,
#dev-panel label {
  width: 100%;
  margin: 0;
  overflow-wrap: anywhere;
}
#dev-panel h2 {
  color: #006657;
  font-size: 15px;
}
#dev-panel p {
  color: #5c5346;
}
#dev-panel p.sms {
  box-sizing: border-box;
  padding: 8px 12px;
  border-radius: 12px;
  background: #f6ecdb;
  color: #212121;
}
#dev-panel p.sms strong {
  display: block;
}
#dev-panel p[role='alert'] {
  color: #9f2241;
}
#dev-panel button {
  padding: 6px 10px;
  border: 1px solid #a8c9c2;
  border-radius: 10px;
  background: #e8f0ee;
  color: #10312b;
  font: inherit;
  text-align: left;
  cursor: pointer;
}
#dev-panel button:hover {
  border-color: #006657;
}
#dev-panel button.done:not([aria-pressed])::after {
  content: ' ✓' / '';
  color: #006657;
}
#dev-panel button:disabled {
  opacity: 0.5;
}
#dev-panel button[aria-pressed='true'] {
  background: #006657;
  color: #fff;
}
#dev-panel input {
  accent-color: #006657;
}

/* A multiline TextInput grows with its text on a phone. */
#root textarea {
  field-sizing: content;
}
