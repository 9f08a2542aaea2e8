import type { Control } from 'react-hook-form';

import type { MenuItemFormOutput, MenuItemFormValues } from '@/schemas/menuItem';

export type ItemFormControl = Control<MenuItemFormValues, unknown, MenuItemFormOutput>;
