:root {
  color-scheme: light dark;
  --background: #f6f2ff;
  --surface: #ffffff;
  --primary: #6d28d9;
  --primary-tint: #ede6fd;
  --on-primary: #ffffff;
  --border: #ded4f4;
  --text: #17122b;
  --secondary-text: #5d5776;
  --warning: #8f4108;
  --warning-tint: #fef0c7;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #131118;
    --surface: #1e1b28;
    --primary: #b9a0ff;
    --primary-tint: #2e2745;
    --on-primary: #1b0f3d;
    --border: #3b3550;
    --text: #f1eefa;
    --secondary-text: #aba5c1;
    --warning: #fcd34d;
    --warning-tint: #3a2e0e;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 20px 20px 48px;
  background: var(--background);
  color: var(--text);
  font-family: -apple-system, Roboto, Inter, 'Segoe UI', sans-serif;
  line-height: 1.55;
  overflow-wrap: break-word;
}

body > * + *,
main > * + * {
  margin-top: 16px;
}

section > * + *,
li + li {
  margin-top: 12px;
}

header {
  padding: 24px;
  border-radius: 24px;
  background: linear-gradient(135deg, #5b21b6, #7c3aed 55%, #b428c8);
  color: #ffffff;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}

h1 {
  margin: 24px 0 8px;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.25;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.4;
}

a {
  color: var(--primary);
  font-weight: 600;
}

nav {
  display: flex;
  flex-wrap: wrap;
  padding: 4px;
  border-radius: 18px;
  background: var(--primary-tint);
}

nav a,
.button {
  padding: 12px 8px;
  border-radius: 14px;
  text-align: center;
  text-decoration: none;
}

nav a {
  flex: auto;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

nav a[aria-current] {
  background: var(--surface);
  color: var(--primary);
}

.button {
  display: block;
  background: var(--primary);
  color: var(--on-primary);
}

section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

section.warning {
  border-color: transparent;
  background: var(--warning-tint);
}

.warning h2,
.warning a {
  color: var(--warning);
}

ul {
  padding-left: 20px;
}

li::marker {
  color: var(--primary);
}

code {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--primary-tint);
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  white-space: nowrap;
}

footer {
  padding-top: 8px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-align: center;
}
