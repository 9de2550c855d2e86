:root {
  color-scheme: dark;
  --page: #131416;
  --card: #1d1f22;
  --raised: #2c2f34;
  --line: #363a40;
  --text: #f2f3f5;
  --muted: #a9aeb6;
  --accent: #62c268;
  --waiting: #ffa500;
  --bad: #ff7a7a;
  --neutral: #7cc4f5;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    13px/1.45 NotoSans-Regular,
    NotoSansBengali-Regular,
    sans-serif;
}

h1,
h2,
strong {
  font-family: NotoSans-Medium, NotoSansBengali-Medium, sans-serif;
  font-weight: normal;
}

h1 {
  font-size: 21px;
}

h2 {
  font-size: 15px;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 6px 14px;
  border: 0;
  border-radius: 16px;
  background: var(--raised);
  white-space: nowrap;
  cursor: pointer;

  &:hover:enabled {
    filter: brightness(1.2);
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }

  &.primary {
    background: var(--accent);
    color: #000;
  }

  &.danger {
    color: var(--bad);
  }
}

input:not([type='range']),
select,
textarea {
  min-width: 0;
  min-height: 34px;
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: var(--page);
}

summary {
  color: var(--muted);
  cursor: pointer;
}

a {
  color: var(--neutral);
}

.preview {
  display: flex;
  gap: 32px;
  min-width: 880px;
  max-width: 1440px;
  height: 100vh;
  margin: auto;
  padding: 16px 24px 0;
  overflow: clip;
}

.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.panel-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 4px 0 16px;
}

.panel-body {
  padding-bottom: 16px;
  overflow-y: auto;
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(370px, 1fr));
  gap: 12px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-width: 0;
}

.desk {
  display: grid;
  grid-template-columns: 140px 1fr;
  align-items: start;
  gap: 16px;

  .tabs {
    position: sticky;
    top: 0;
    flex-direction: column;
  }

  .tabs button {
    text-align: left;
  }
}

.muted {
  color: var(--muted);
}

.multiline,
.error {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.error {
  color: var(--bad);
}

.empty {
  margin: auto;
  padding: 24px;
  color: var(--muted);
  text-align: center;
}
