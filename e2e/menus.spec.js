import { expect, test } from './support/fixtures';

test('allergen flag highlights the dessert and totals are summed', async ({
  school,
  openPhone,
}) => {
  const student = await school.createStudent('Lucía Castro', { allergens: ['milk'] });
  await school.saveMenu(school.today, {
    first: { name: 'Lentils', kcal: 285.4, proteinG: 12.5 },
    dessert: { name: 'Yoghurt', kcal: 95.1, proteinG: 4, allergens: ['milk'] },
  });
  await school.publishMonth(school.today);
  const phone = await openPhone({ user: await school.createParent([student]) });

  await phone.tapButton(/^Today’s menu/);

  await expect(phone.getText('Contains milk, on Lucía’s allergy list')).toBeVisible();
  await expect(phone.page.getByLabel('kcal: 381')).toBeVisible();
  await expect(phone.page.getByLabel('Protein: 17 g')).toBeVisible();
});

test('draft menu is hidden from parents', async ({ school, openPhone }) => {
  const parent = await school.createParent([await school.createStudent('Lucía Castro')]);
  await school.saveMenu(school.today, { first: { name: 'Lentils' } });

  const phone = await openPhone({ user: parent, path: `/menus/${school.today}` });

  await expect(phone.getText('No menu published')).toBeVisible();
});
