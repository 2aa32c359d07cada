export default function StubSvg() {
  return null;
}
