import type { Control } from 'react-hook-form';

import type { MenuItemFields, MenuItemFormValues } from '@/schemas/menuItem';

export type ItemFormControl = Control<MenuItemFormValues, unknown, MenuItemFields>;
