import type { ReactNode } from 'react';

export const StaffList: (props: {
  onSelectEmployee: (employee: { id: string }) => void;
}) => ReactNode = () => null;
