export function ProjectCard(): null {
  return null;
}
