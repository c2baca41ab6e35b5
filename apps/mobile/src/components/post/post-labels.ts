import type { BudgetBand, Category } from '@wayword/contract/fields';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Bike from 'lucide-react-native/icons/bike';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';

import type { IconComponent } from '@/ui/icon';

export const categoryIcons: Record<Category, IconComponent> = {
  food: Utensils,
  drink: Wine,
  stay: BedDouble,
  sight: Landmark,
  activity: Bike,
  shopping: ShoppingBag,
  other: MapPin,
};

export function formatBudgetSymbol(band: BudgetBand): string {
  return '$'.repeat(band);
}
