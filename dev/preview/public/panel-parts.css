.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px 16px 16px;
  border-radius: 15px;
  background: var(--card);
}

.row,
.control,
.actions {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row,
.control {
  justify-content: space-between;
}

.control,
.actions {
  flex-wrap: wrap;
}

.control input {
  width: 50%;
  margin-left: auto;
  accent-color: var(--accent);
}

.actions input {
  flex: 1;
}

.slider-value {
  width: 42px;
  text-align: right;
}

.tabs,
.segments {
  display: flex;

  button {
    background: none;
    color: var(--muted);
  }
}

.tabs {
  gap: 4px;

  [aria-current='true'] {
    background: var(--accent);
    color: #000;
  }
}

.segments {
  padding: 2px;
  border-radius: 16px;
  background: var(--page);

  button {
    padding: 4px 10px;
    font-size: 12px;
  }

  [aria-pressed='true'] {
    background: var(--line);
    color: var(--text);
  }
}

.code {
  color: var(--accent);
  font:
    42px/1.2 NotoSans-Bold,
    sans-serif;
  letter-spacing: 6px;
  user-select: all;
}

.notification {
  display: grid;
  width: 100%;
  padding: 10px 14px;
  border-radius: 14px;
  background: var(--raised);
  text-align: left;
  white-space: normal;
}

.record {
  display: grid;
  gap: 8px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}

.thumbnail {
  height: 72px;
  margin: 4px 8px 0 0;
  border-radius: 8px;
  vertical-align: middle;
}

.badge {
  padding: 1px 7px;
  border: 1px solid;
  border-radius: 4px;
  background: color-mix(in srgb, currentcolor 12%, transparent);
  color: var(--neutral);
  font-size: 12px;
  white-space: nowrap;

  &::first-letter {
    text-transform: uppercase;
  }

  &[data-status^='pending'],
  &[data-status='submitted'],
  &[data-status='open'] {
    color: var(--waiting);
  }

  &[data-status='approved'],
  &[data-status='done'],
  &[data-status='resolved'] {
    color: var(--accent);
  }

  &[data-status='rejected'],
  &[data-status='blocked'] {
    color: var(--bad);
  }
}

.desk-form {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  align-items: start;
  gap: 12px;

  label {
    display: grid;
    gap: 4px;
  }

  label:has(textarea),
  .actions {
    grid-column: 1 / -1;
  }
}
