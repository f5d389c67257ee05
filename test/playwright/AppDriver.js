import { captureScene } from './captureScene';

/** Drives the preview in one browser page, through `window.ringwell`. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  async openSignedOut() {
    await this.page.goto('/');
    await this.page.waitForFunction(() =>
      window.ringwell?.navigationRef.isReady(),
    );
  }

  /** Opens the app signed in as `account`, on Home or on `routeName`. */
  async open(account, routeName, params) {
    await this.page.goto('/');
    await this.page.evaluate(
      ({ token, profile }) =>
        window.ringwell.services.session.signIn({ token, userId: profile.id }),
      account,
    );
    await this.waitUntilSignedIn();
    if (routeName) {
      await this.navigate(routeName, params);
    }
  }

  async waitUntilSignedIn() {
    await this.page.waitForFunction(() => {
      const { navigationRef, services } = window.ringwell ?? {};
      return (
        navigationRef?.isReady() &&
        navigationRef.getRootState()?.routeNames.includes('Tabs') &&
        services.socket.isConnected()
      );
    });
  }

  navigate(routeName, params) {
    return this.page.evaluate(
      route => window.ringwell.openRoute(...route),
      [routeName, params],
    );
  }

  /** Acts as closing and reopening the signed-in app. */
  async restart() {
    await this.page.evaluate(() => window.ringwell.services.persistor.flush());
    await this.page.reload();
    await this.waitUntilSignedIn();
  }

  /** Calls a method of a service or stand-in, such as `callService('notifications', 'pressNotification', id)`. */
  callService(serviceName, methodName, ...parameters) {
    return this.page.evaluate(
      call =>
        window.ringwell.services[call.serviceName][call.methodName](
          ...call.parameters,
        ),
      { serviceName, methodName, parameters },
    );
  }

  getFakeState(adapterName) {
    return this.callService(adapterName, 'getState');
  }

  setFakeState(adapterName, changes) {
    return this.callService(adapterName, 'setState', changes);
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  /** Answers the API paths that match the glob `pathPattern` with an error, for error states. */
  failRequests(
    pathPattern,
    {
      status = 500,
      code = 'server_error',
      message = 'Something went wrong on our side. Please try again.',
    } = {},
  ) {
    return this.page.route(`/api${pathPattern}`, route =>
      route.fulfill({ status, json: { code, message } }),
    );
  }

  /** Never answers the API paths that match the glob `pathPattern`, for loading states. */
  stallRequests(pathPattern) {
    return this.page.route(`/api${pathPattern}`, () => {});
  }

  /** Saves and checks the current screen in both display modes and both phone sizes. */
  captureScene(sceneName) {
    return captureScene(this.page, sceneName);
  }
}
