/** The Live screen's state, which outlives a change between the portrait and landscape layouts. */
export interface LayoutProps {
  areButtonsFolded: boolean;
  isChatOpen: boolean;
  onFoldedChange: (areFolded: boolean) => void;
  onChatOpenChange: (isOpen: boolean) => void;
  onOpenTools: () => void;
  onRequestStop: () => void;
}
