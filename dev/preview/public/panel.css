:root {
  color-scheme: light dark;
}
body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 40px;
  margin: 0;
  padding: 20px;
  font: 13px/1.5 NotoSans-Regular;
  color: light-dark(#23161c, #faf3f5);
  background: light-dark(#efe7e4, #0d090b);
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 8px solid light-dark(#23161c, #3d2f37);
  border-radius: 36px;
}
aside {
  width: 380px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}
h1 {
  margin: 8px 0;
  font: 26px NotoSerifDisplay-Regular;
}
h2 {
  margin: 20px 0 8px;
  font: 15px NotoSans-Bold;
}
p {
  margin: 0;
}
ul {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}
ul:empty::before {
  content: attr(data-empty-text);
}
li {
  padding: 8px 12px;
  border-radius: 12px;
  background: light-dark(#fff, #251b21);
  white-space: pre-line;
  overflow-wrap: anywhere;
}
strong,
#server-time {
  display: block;
  font: 13px/1.5 NotoSans-Bold;
}
label {
  margin-right: 8px;
  white-space: nowrap;
}
button {
  margin-top: 4px;
  padding: 6px 14px;
  border: 0;
  border-radius: 999px;
  font: inherit;
  color: #fff;
  background: #7b2450;
  cursor: pointer;
}
