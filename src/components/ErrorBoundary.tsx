import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { StandaloneMessage } from './StandaloneMessage';

interface Props {
  onError(error: Error): void;
  children: ReactNode;
}

interface State {
  crashed: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <StandaloneMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        hint="The guide, your favourites and your notes are still on this phone."
      >
        <Button
          kind="main"
          label="Reopen the guide"
          onPress={() => this.setState({ crashed: false })}
        />
      </StandaloneMessage>
    ) : (
      this.props.children
    );
  }
}
