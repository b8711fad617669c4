import type { BaseServices } from '@/services/base.types';
import type { HomeScreen } from '@/services/widgets/ports';

/**
 * This platform's widgets. Call it at the entry's module scope: Android also starts the bundle
 * just to draw a widget, with no screen mounted.
 */
export function connectHomeScreen(services: BaseServices): HomeScreen;
