header {
  border-bottom: 3px solid #9a3f1c;
  padding-bottom: 8px;
}

header a {
  color: #9a3f1c;
  font-weight: bold;
  text-decoration: none;
}

button {
  background: #9a3f1c;
  border: 0;
  color: white;
}

.error {
  color: #b3261e;
  display: block;
}

.notice {
  background: #fbeee6;
  padding: 8px 12px;
}
