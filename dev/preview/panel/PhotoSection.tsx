import type { FC } from 'react';
import { isPhotoAccessDenied, setPhotoAccessDenied } from '../services/browserImagePicker';

export const PhotoSection: FC = () => (
  <section>
    <h2>Photos</h2>
    <div className="row">
      <label>
        <input
          type="checkbox"
          defaultChecked={isPhotoAccessDenied()}
          onChange={({ target }) => setPhotoAccessDenied(target.checked)}
        />
        Deny photo access
      </label>
    </div>
  </section>
);
