import AllergenBadge from '../../components/AllergenBadge';

export default function DishAllergenBadges({ dish, flaggedAllergens }) {
  return dish.allergens.map((allergen) => (
    <AllergenBadge
      key={allergen}
      allergen={allergen}
      isFlagged={flaggedAllergens.includes(allergen)}
    />
  ));
}
