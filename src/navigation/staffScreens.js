import AttendanceSheetScreen from '../screens/attendance/AttendanceSheetScreen';
import RejectedRecordsScreen from '../screens/attendance/RejectedRecordsScreen';
import ComposeDiningNoteScreen from '../screens/notices/ComposeDiningNoteScreen';
import NoticeDetailScreen from '../screens/notices/NoticeDetailScreen';
import ChangePasswordScreen from '../screens/profile/ChangePasswordScreen';

/** The screens that monitors and admins share. */
export const STAFF_SCREENS = {
  AttendanceSheet: AttendanceSheetScreen,
  RejectedRecords: RejectedRecordsScreen,
  ComposeDiningNote: ComposeDiningNoteScreen,
  NoticeDetail: NoticeDetailScreen,
  ChangePassword: ChangePasswordScreen,
};
