/** Operates the browser preview through the labels that a player sees. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  tapControl(name, role) {
    return this.getControl(name, role).click();
  }

  waitForText(text) {
    return this.getText(text).waitFor();
  }

  async openApp() {
    await this.page.goto('/', { timeout: 0 });
    await this.getControl('Dev tools').waitFor();
  }

  async setDevOption(name, role = 'switch') {
    await this.tapControl('Dev tools');
    await this.tapControl(name, role);
    await this.tapControl('Close dev tools');
  }

  /** For the dev actions that write to the database and then reload the app. */
  async runDevAction(name) {
    await this.tapControl('Dev tools');
    await Promise.all([this.page.waitForEvent('load'), this.tapControl(name)]);
  }

  async selectFromList(name) {
    await this.page.getByRole('textbox').fill(name);
    await this.tapControl(name);
  }

  async scanLoadingScreen() {
    await this.tapControl('New match');
    await this.tapControl('Take photo');
  }

  /** Grants the camera and starts the first sample match as Jinx. */
  async startMatch() {
    await this.setDevOption('Granted', 'tab');
    await this.scanLoadingScreen();
    await this.tapControl('I am Jinx', 'radio');
    await this.tapControl('Start');
  }

  async playRound() {
    await this.tapControl('Scan augments');
    await this.tapControl(/^Top pick/, 'radio');
    await this.tapControl('Done');
  }

  async enterOffer(augmentNames) {
    for (const name of augmentNames) await this.selectFromList(name);
    await this.tapControl('Show pick');
  }
}
