import { ALERT_KINDS } from '../../content/alerts';

/** Returns the one of `openAlerts` that the large tile of `metric` shows. */
export const findTileAlert = (openAlerts, metric) =>
  openAlerts.find(alert => ALERT_KINDS[alert.kind].metric === metric);

/** Returns the `openAlerts` that no large tile shows. */
export const listAlertsWithoutTile = openAlerts =>
  openAlerts.filter(alert => {
    const { metric } = ALERT_KINDS[alert.kind];
    return !metric || alert !== findTileAlert(openAlerts, metric);
  });
