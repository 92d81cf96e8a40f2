// Each validator returns the same error code as the server, or undefined for a valid value.
import { countCodePoints } from '../utils/text';

const MAX_NAME_LENGTH = 200;

export function validateRequired(value) {
  return value?.trim() ? undefined : 'required';
}

export function validateMaxLength(value, maxLength) {
  return countCodePoints(value.trim()) > maxLength ? 'too_long' : undefined;
}

export function validateName(value) {
  return validateRequired(value) ?? validateMaxLength(value, MAX_NAME_LENGTH);
}

export function validateEmail(value) {
  const isWellFormed = /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value.trim());
  return validateRequired(value) ?? (isWellFormed ? undefined : 'invalid_email');
}

export function validateNewPassword(value) {
  const length = countCodePoints(value);
  return length >= 8 && length <= 128 ? undefined : 'password_length';
}
