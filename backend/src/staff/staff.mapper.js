export function toStaffMember({ id, name, email, role, isActive, createdAt }) {
  return { id, name, email, role, isActive, createdAt };
}
