import { Pressable, type PressableProps, type Role } from 'react-native';

export interface TouchableProps extends PressableProps {
  role: Role;
}

/** The base of every control: it requires a role, and dims while pressed or disabled. */
export function Touchable({ className = '', disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      disabled={disabled}
      {...props}
    />
  );
}
