import { formatAllergenNames } from './allergens';
import { getFirstName, joinDetails } from './text';

export function getNoticeTitle(t, notice) {
  if (notice.category) {
    return t(`notices.categories.${notice.category}`);
  }
  return notice.title || t('notices.diningNote');
}

export function getNoticeBody(t, { body, menuChange }, formatDate) {
  if (!menuChange) {
    return body;
  }
  return t('notices.allergenAdded', {
    date: formatDate(menuChange.date),
    allergens: formatAllergenNames(t, menuChange.allergens),
    dishes: body,
  });
}

export function getTargetLabel(t, notice) {
  return notice.targetType === 'school' ? t('common.wholeSchool') : notice.targetName;
}

/** Returns the notice's type, sender role and target. Parents see their child's first name. */
export function describeNotice(t, notice, readerRole) {
  const isOwnChild = readerRole === 'parent' && notice.targetType === 'student';
  return joinDetails(
    t(`notices.types.${notice.type}`),
    t(`common.roles.${notice.senderRole}`),
    isOwnChild ? getFirstName(notice.targetName) : getTargetLabel(t, notice),
  );
}
