export type SettingsRouteParams = {
  Profile: undefined;
};

export const settingsRoutes = <></>;
