export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { Banner } from './Banner';
export { Button } from './Button';
export { Card } from './Card';
export { ChoiceChips, MultiChoiceChips } from './ChoiceChips';
export { ConfirmSheet } from './ConfirmSheet';
export { ConflictSheet } from './ConflictSheet';
export { FormDateValueField } from './DateValueField';
export { EmptyState } from './EmptyState';
export { ErrorState, NotAllowedState } from './ErrorState';
export { Field, FieldError, type FieldProps } from './Field';
export { FilterPills } from './FilterPills';
export { FloatingButton } from './FloatingButton';
export {
  FormChoiceChips,
  FormMultiChoiceChips,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from './formFields';
export { FormScreen } from './FormScreen';
export { Icon, IconCircle, type IconName } from './Icon';
export { IconButton } from './IconButton';
export { ListCard, ListCardItem } from './ListCard';
export { ListRow, type ListRowProps } from './ListRow';
export { Logo } from './Logo';
export { MenuSheet, type MenuItem } from './MenuSheet';
export type { Option } from './options';
export { OptionSheet } from './OptionSheet';
export { PageHeader, type PageHeaderProps } from './PageHeader';
export { PickerField } from './PickerField';
export { Pill } from './Pill';
export { ProgressBar } from './ProgressBar';
export { QueryState } from './QueryState';
export { Screen } from './Screen';
export { ScreenHeader } from './ScreenHeader';
export { ScreenList } from './ScreenList';
export { ScreenTitle } from './ScreenTitle';
export { SearchField } from './SearchField';
export { Section, SectionHeader } from './SectionHeader';
export { SelectField } from './SelectField';
export { Sheet } from './Sheet';
export { SheetList } from './SheetList';
export { Skeleton, SkeletonGroup, SkeletonList } from './Skeleton';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { TextField } from './TextField';
export { ActionTile, Tile, TileRow } from './Tile';
export { ToastHost } from './ToastHost';
export { Touchable } from './Touchable';
export { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
export { useSheet, type SheetController } from './useSheet';
