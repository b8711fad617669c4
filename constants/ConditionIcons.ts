export const ConditionIcons = {
  notifications: 'notifications',
  fullScreen: 'alarm',
  exact: 'schedule',
  volume: 'volume-up',
  battery: 'battery-saver',
  hibernation: 'bedtime',
} as const;
