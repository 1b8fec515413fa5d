import { createContext, type ComponentRef } from 'react';
import type { View } from 'react-native';

export type ScrollToField = (fieldView: ComponentRef<typeof View>) => void;

export const ScrollToFieldContext = createContext<ScrollToField | null>(null);
