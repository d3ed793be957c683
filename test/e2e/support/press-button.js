export function pressButton(app, name) {
  return app.getByRole('button', { name, exact: true }).click();
}
