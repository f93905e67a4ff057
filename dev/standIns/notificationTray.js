const PERMISSION_KEY = 'dev.notificationPermission';
const LAUNCH_NOTIFICATION_KEY = 'dev.launchNotification';
const BANNER_ID = 'push-banner';
const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `
  position: fixed; top: calc(env(safe-area-inset-top) + 8px); left: 8px; width: calc(100% - 16px);
  padding: 12px 16px; border: 0; border-radius: 20px; background: #2f343c; color: white;
  font: 14px/20px system-ui; text-align: left; white-space: pre-line; cursor: pointer;
`;

let handlePress;

function removeBanner() {
  document.getElementById(BANNER_ID)?.remove();
}

async function grantPermission() {
  localStorage.setItem(PERMISSION_KEY, 'granted');
}

/**
 * Draws an alert as a banner over the page. In localStorage, `dev.notificationPermission` sets the
 * permission, and `dev.launchNotification` the notification whose tap launches the app next.
 */
export const notificationTray = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted',
  requestPermission: grantPermission,
  openSettings: grantPermission,
  dismissAlerts: async () => removeBanner(),

  async displayAlert({ title, message, notification }) {
    removeBanner();
    const banner = document.createElement('button');
    banner.id = BANNER_ID;
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${message}`;
    banner.addEventListener('click', () => {
      banner.remove();
      handlePress(notification);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },

  setPressHandler(handler) {
    handlePress = handler;
    const launchNotification = JSON.parse(localStorage.getItem(LAUNCH_NOTIFICATION_KEY));
    localStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
    if (launchNotification) handlePress(launchNotification);
  },
};
