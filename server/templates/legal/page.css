.light {
  color-scheme: light;
  --background: #f8fafc;
  --surface: #ffffff;
  --outline: #e5e7eb;
  --text: #1f2937;
  --secondary-text: #6b7280;
  --primary: #4f46e5;
  --primary-container: #e0e7ff;
  --on-primary-container: #3730a3;
}

.dark {
  color-scheme: dark;
  --background: #111827;
  --surface: #1f2937;
  --outline: #374151;
  --text: #f9fafb;
  --secondary-text: #9ca3af;
  --primary: #a5b4fc;
  --primary-container: #312e81;
  --on-primary-container: #e0e7ff;
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 20px 16px 40px;
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.55;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-bottom: 20px;
}

header svg {
  flex: none;
}

header p {
  margin: 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

h1 {
  margin: 0;
  font-size: 1.375rem;
  font-weight: 600;
  line-height: 1.3;
}

h2 {
  margin: 0;
  font-size: 1.0625rem;
  font-weight: 600;
}

section {
  margin-top: 12px;
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}

section.summary {
  border-color: transparent;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

p,
li {
  margin: 8px 0 0;
}

ul {
  margin: 0;
  padding-left: 20px;
}

strong {
  font-weight: 600;
}

a,
li::marker {
  color: var(--primary);
}
