* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #f8fafc;
  color: #334155;
  font:
    15px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
  min-height: 64px;
  padding: 8px 24px;
  border-bottom: 1px solid #e2e8f0;
  background: white;
}
header form {
  margin-left: auto;
}
main {
  display: grid;
  gap: 12px;
  max-width: 860px;
  margin: 0 auto;
  padding: 24px 16px;
}
main:has(.sign-in) {
  max-width: 420px;
}
h1,
h2,
h3,
strong {
  color: #0f172a;
}
h1 {
  margin: 0;
  font-size: 22px;
}
h2,
label {
  margin: 0;
  color: #64748b;
  font-size: 12px;
  font-weight: 800;
  letter-spacing: 1.4px;
  text-transform: uppercase;
}
h3,
p,
ol {
  margin: 0;
  font-size: 15px;
}
a {
  color: #047857;
  font-weight: 600;
}
nav,
.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}
.spread {
  justify-content: space-between;
}
small {
  color: #64748b;
  font-size: 13px;
}
.card {
  display: grid;
  gap: 10px;
  padding: 16px 20px;
  border: 1px solid #e2e8f0;
  border-radius: 24px;
  background: white;
}
.written {
  white-space: pre-wrap;
}
.staff,
.split {
  border-color: #a7f3d0;
  background: #ecfdf5;
}
.error {
  border-color: #fecaca;
  background: #fef2f2;
  color: #b91c1c;
}
.pill {
  padding: 2px 12px;
  border-radius: 99px;
  background: #f1f5f9;
  font-size: 13px;
  font-weight: 700;
}
.waiting,
.disputed {
  background: #fef3c7;
  color: #92400e;
}
input,
textarea {
  width: 100%;
  padding: 10px 16px;
  border: 1px solid #8492a6;
  border-radius: 22px;
  font: inherit;
}
button,
.tab {
  justify-self: start;
  min-height: 44px;
  padding: 10px 22px;
  border: 1px solid #047857;
  border-radius: 99px;
  background: #047857;
  color: white;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
button.quiet,
.tab:not([aria-current]) {
  border-color: #cbd5e1;
  background: white;
  color: #334155;
}
